import { useTranslation } from 'react-i18next'

import { LANGUAGES } from '../../localization/i18n'
import { changeSettings, useSettings } from '../../stores/settings'
import ChoiceRow from '../ChoiceRow'
import RowGroup from '../RowGroup'
import Sheet from '../Sheet'

export default function LanguageSheet({ onClose }) {
  const { t } = useTranslation()
  const chosen = useSettings((settings) => settings.language)
  const choices = [[null, t('settings.phoneLanguage')], ...Object.entries(LANGUAGES)]

  function choose(language) {
    onClose()
    changeSettings({ language })
  }

  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      <RowGroup>
        {choices.map(([language, name]) => (
          <ChoiceRow
            key={name}
            label={name}
            isChosen={language === chosen}
            onPress={() => choose(language)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
