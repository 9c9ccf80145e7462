import { useLayoutEffect } from 'react'

import usePreferences from './usePreferences'
import i18n from '../localization/i18n'

/** Keeps the translations in the user's language, or the phone's if they chose none. */
export default function useLanguage() {
  const { language } = usePreferences()

  useLayoutEffect(() => {
    i18n.changeLanguage(language)
  }, [language])
}
