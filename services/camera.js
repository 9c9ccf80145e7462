import { Camera, CameraView } from 'expo-camera'

export const camera = {
  /** The back camera's picture, cropped to fill its `style`. It may call `onMountError`. */
  Preview: CameraView,

  async isAllowed() {
    return (await Camera.getCameraPermissionsAsync()).granted
  },

  async requestPermission() {
    await Camera.requestCameraPermissionsAsync()
  },
}
