import QRCode from 'qrcode';
import { escapeHtml } from '../../utils/html';
import type { FileResponse } from '../serverModule';
import type { StoredRoute } from './roundRoutes.repository';

// Four labels fit on an A4 or a Letter sheet.
const PAGE_STYLE = `
  @page { margin: 12mm; }
  body { margin: 0; font-family: system-ui, sans-serif; color: #0d2647; background: #fff; }
  section { display: inline-block; box-sizing: border-box; width: 88mm; min-height: 115mm; margin: 1mm; padding: 6mm;
    border: 0.3mm dashed #5b6b82; text-align: center; vertical-align: top; break-inside: avoid; overflow-wrap: anywhere; }
  svg { width: 64mm; height: 64mm; }
  h1 { margin: 0 0 2mm; font-size: 18pt; }
  p { margin: 0; font-size: 11pt; }`;

/** A self-contained page. It shows names only, so it needs no translation. */
export async function createLabelPage(
  route: StoredRoute,
  organizationName: string,
): Promise<FileResponse> {
  const routeName = escapeHtml(route.name);
  const labels = await Promise.all(
    route.checkpoints.map(async ({ name, labelText }) => {
      if (!labelText) return '';
      const qrCode = await QRCode.toString(labelText, { type: 'svg', errorCorrectionLevel: 'Q' });
      return `<section><p>${escapeHtml(organizationName)}</p>${qrCode}<h1>${escapeHtml(name)}</h1><p>${routeName} · Gatefold</p></section>`;
    }),
  );
  return {
    content: `<!doctype html><meta charset="utf-8"><title>${routeName}</title><style>${PAGE_STYLE}</style>${labels.join('')}`,
    headers: {
      'content-type': 'text/html; charset=utf-8',
      'content-disposition': 'attachment; filename="checkpoint-labels.html"',
      'cache-control': 'no-store',
    },
  };
}
