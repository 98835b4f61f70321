export const SAMPLE_BARCODES = [{ code: '9529999999993', description: 'Unknown EAN' }];

export const SAMPLE_SERIALS = [];
