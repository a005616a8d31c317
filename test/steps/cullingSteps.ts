import { pressAndAwaitUpdate } from './screenSteps';

export function runCulling(): Promise<void> {
  return pressAndAwaitUpdate(/^Analyze \d+ photos?$/);
}
