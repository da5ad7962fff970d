import { NativeModules } from 'react-native';

export const viroNativeModules = {
  VRTARSceneModule: { performARHitTestWithPoint: jest.fn() },
  VRTARSceneNavigatorModule: { takeScreenshot: jest.fn(), cleanup: jest.fn() },
  VRTMaterialManager: { setJSMaterials: jest.fn() },
};

/** Loads Viro's real JavaScript over mocks of its native modules, which it reads at import. */
export function loadViro(): unknown {
  Object.assign(NativeModules, viroNativeModules);
  return jest.requireActual('@reactvision/react-viro');
}
