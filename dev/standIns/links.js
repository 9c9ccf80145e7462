// In a browser React Navigation reads the address bar, so /today?date=… stands for the same link.
export const links = {
  initialUrl: async () => null,
  onOpen: () => () => {},
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  openSettings: async () => window.alert("On a phone, this opens the system's settings."),
}
