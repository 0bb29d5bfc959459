export const gate = {
  scanner: {
    hint: 'Point the camera at the QR code.',
    unavailable: 'This device cannot scan with its camera.',
    denied: 'Gatefold needs the camera to read the code.',
    allow: 'Allow',
  },
  outbox: {
    waiting_one: '{{count}} record is saved on this device, waiting to be sent.',
    waiting_other: '{{count}} records are saved on this device, waiting to be sent.',
    rejected: 'Could not be sent',
    dismiss: 'Dismiss',
    dismissTitle: 'Dismiss this record?',
    dismissMessage: 'It will be deleted from this device and will not reach the log.',
  },
};
