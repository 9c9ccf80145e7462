import { colors } from '../theme'

export const SYNC_LOOKS = {
  local: { icon: 'time-outline', color: colors.soft },
  uploading: { icon: 'cloud-upload', color: colors.action },
  synced: { icon: 'cloud-done', color: colors.on },
  failed: { icon: 'alert-circle', color: colors.danger },
}
