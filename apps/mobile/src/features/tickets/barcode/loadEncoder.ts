/** The encoder is large, so it is first run when a barcode is wanted, not at launch. */
export const loadEncoder = async (): Promise<typeof import('./drawing')> => require('./drawing');
