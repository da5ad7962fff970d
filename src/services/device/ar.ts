import type { ArService } from '../ar';

export const ar: ArService = {
  async loadView() {
    // Importing Viro evaluates about 140 modules, so the app's start-up must not include it.
    const { checkArSupport, ViroArView } = await import('./viro');
    return (await checkArSupport()) ? ViroArView : null;
  },
};
