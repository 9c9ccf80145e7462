export default [
  {
    name: 'goes from the welcome to an empty Today, Settings and About',
    isNew: true,
    async walk({ t, tap, see, shot }) {
      await see(t('onboarding.location.title'))
      await shot('location')
      await tap(t('onboarding.later'))
      await see(t('onboarding.notifications.title'))
      await shot('notifications')
      await tap(t('onboarding.later'))
      await see(t('common.noPlace.title'))
      await shot('empty')

      await tap(t('settings.title'))
      await see(t('settings.display'))
      await shot('settings')
      await tap(t('settings.about.title'))
      await see('Natural Earth')
      await shot('about')
    },
  },
]
