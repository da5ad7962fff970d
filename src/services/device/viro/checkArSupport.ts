import { isARSupportedOnDevice } from '@reactvision/react-viro';

const MAX_ATTEMPTS = 5;
const RETRY_DELAY_MS = 300;

/** On Android, Viro 3.0.1 rejects for every answer but "supported"; TRANSIENT means "ask again". */
export async function checkArSupport(): Promise<boolean> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt += 1) {
    try {
      return (await isARSupportedOnDevice()).isARSupported;
    } catch (error) {
      if (!(error instanceof Error && error.message === 'TRANSIENT')) return false;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
  return false;
}
