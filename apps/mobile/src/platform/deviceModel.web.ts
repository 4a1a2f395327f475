import type { deviceModel as phoneModel } from './deviceModel';

export const deviceModel: typeof phoneModel = () => null;
