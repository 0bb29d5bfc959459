import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
  type RefObject,
} from 'react';
import type { CameraViewProps, CodeScannerProps } from '../viewTypes';
import { createLocalPhoto, drawImage } from './photoLibrary';

const SCAN_INTERVAL_MS = 200;
const SCAN_WIDTH_PX = 640;

const previewStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** A separate download. It resolves to undefined when that download fails. */
export function loadQrDecoder(): Promise<typeof import('jsqr').default | undefined> {
  return import('jsqr').then(
    module => module.default,
    () => undefined,
  );
}

function useCameraStream(onUnavailable: () => void): RefObject<HTMLVideoElement | null> {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    const streamRequest = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment', width: { ideal: 1920 } } })
      .then(
        stream => {
          if (videoRef.current) videoRef.current.srcObject = stream;
          return stream;
        },
        () => reportUnavailable(),
      );
    return () =>
      void streamRequest.then(stream => stream?.getTracks().forEach(track => track.stop()));
  }, []);

  return videoRef;
}

export function BrowserCamera({ ref, onUnavailable }: CameraViewProps): ReactElement {
  const videoRef = useCameraStream(onUnavailable);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const video = videoRef.current;
      if (!video?.videoWidth) throw new Error('The camera has delivered no frame');
      return createLocalPhoto(drawImage(video, video.videoWidth, video.videoHeight));
    },
  }));

  return <video ref={videoRef} aria-hidden autoPlay muted playsInline style={previewStyle} />;
}

export function BrowserCodeScanner({ onScan, onUnavailable }: CodeScannerProps): ReactElement {
  const videoRef = useCameraStream(onUnavailable);

  const scanFrame = useEffectEvent(async () => {
    const decodeQrCode = await loadQrDecoder();
    if (!decodeQrCode) return onUnavailable();
    const video = videoRef.current;
    if (!video?.videoWidth) return;
    const context = drawImage(
      video,
      SCAN_WIDTH_PX,
      (SCAN_WIDTH_PX * video.videoHeight) / video.videoWidth,
    );
    const { data, width, height } = context.getImageData(
      0,
      0,
      context.canvas.width,
      context.canvas.height,
    );
    const text = decodeQrCode(data, width, height)?.data;
    if (text) onScan(text);
  });

  useEffect(() => {
    const timer = setInterval(() => void scanFrame(), SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return <video ref={videoRef} aria-hidden autoPlay muted playsInline style={previewStyle} />;
}
