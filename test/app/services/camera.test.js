import { camera } from '../../../services/camera'

jest.mock('expo-camera', () => {
  const permission = { granted: false }
  return {
    Camera: {
      getCameraPermissionsAsync: async () => permission,
      requestCameraPermissionsAsync: async () => Object.assign(permission, { granted: true }),
    },
  }
})

test('the camera is allowed only once the user has been asked', async () => {
  expect(await camera.isAllowed()).toBe(false)
  await camera.requestPermission()

  expect(await camera.isAllowed()).toBe(true)
})
