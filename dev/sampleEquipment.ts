/** The key of the sample community's card reader, which the device simulator uses. */
export const SAMPLE_READER_KEY = 'gatefold-dev-card-reader-key-for-the-simulator';

/** The owner's card: Wiegand facility code 21, card number 15890. */
export const SAMPLE_CARD_NUMBER = '1392146';
