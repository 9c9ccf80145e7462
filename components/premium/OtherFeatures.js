import { useTranslation } from 'react-i18next'

import { FEATURES } from './features'
import { GATED_FEATURES } from '../../utils/premium/gates'
import { featureText } from '../../utils/premium/premiumText'
import ListRow from '../ListRow'
import RowGroup from '../RowGroup'
import { colors } from '../theme'

/** Everything that premium unlocks, `besides` the feature that the Paywall leads with. */
export default function OtherFeatures({ besides }) {
  const { t } = useTranslation()
  const others = GATED_FEATURES.filter((feature) => feature !== besides)

  return (
    <RowGroup title={t('premium.alsoIncluded')}>
      {others.map((feature) => {
        const { name, detail } = featureText(feature, { t })
        return (
          <ListRow
            key={feature}
            accessible
            icon={FEATURES[feature].icon}
            iconColor={colors.action}
            label={name}
            detail={detail}
          />
        )
      })}
    </RowGroup>
  )
}
