import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import usePreferences from '../../hooks/usePreferences'
import { LANGUAGES } from '../../localization/i18n'
import { changeSettings } from '../../stores/settings'
import ListRow from '../ListRow'
import RowGroup from '../RowGroup'
import Segments from '../Segments'
import LanguageSheet from './LanguageSheet'

function SegmentsRow({ icon, label, ...segments }) {
  return (
    <ListRow icon={icon} label={label}>
      <View className='w-[136px] rounded-control border border-line'>
        <Segments label={label} {...segments} />
      </View>
    </ListRow>
  )
}

export default function DisplayRows() {
  const { t } = useTranslation()
  const { clock24, units, language } = usePreferences()
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false)

  return (
    <>
      <RowGroup title={t('settings.display')}>
        <SegmentsRow
          icon='time'
          label={t('settings.clock')}
          options={[
            { value: false, label: t('settings.clock12') },
            { value: true, label: t('settings.clock24') },
          ]}
          value={clock24}
          onChange={(value) => changeSettings({ clock24: value })}
        />
        <SegmentsRow
          icon='speedometer'
          label={t('settings.units')}
          options={['metric', 'imperial'].map((value) => ({
            value,
            label: t(`settings.${value}`),
          }))}
          value={units}
          onChange={(value) => changeSettings({ units: value })}
        />
        <ListRow
          icon='language'
          label={t('settings.language')}
          value={LANGUAGES[language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </RowGroup>
      {isChoosingLanguage && <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />}
    </>
  )
}
