import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  label: 'Fotos',
  camera: 'Cámara',
  gallery: 'Galería',
  takePhoto: 'Tomar foto',
  allowCamera: 'Permitir cámara',
  cameraDenied: 'Gatefold necesita tu permiso para usar la cámara.',
  cameraUnavailable: 'La cámara no está disponible. Elige una foto de la galería.',
  captureFailed: 'No se pudo tomar la foto. Inténtalo de nuevo.',
  uploading: 'Subiendo la foto {{number}}',
  uploadFailed: 'Una foto no se subió. {{reason}}',
  unreadable: 'Este archivo no es una foto que Gatefold pueda leer.',
  retryUpload: 'Reintentar la foto {{number}}',
  remove: 'Quitar la foto {{number}}',
  position: 'Foto {{number}} de {{total}}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  zoom: 'Acercar o alejar',
  loadFailed: 'No se pudo cargar esta foto.',
  errors: {
    photo_not_found: 'Una foto ya no está disponible. Quítala y agrégala de nuevo.',
    photo_limit_reached: 'Agregaste demasiadas fotos sin guardarlas. Inténtalo en unos días.',
    photo_upload_incomplete: 'Falta subir una foto. Espera a que termine, reinténtala o quítala.',
  },
};
