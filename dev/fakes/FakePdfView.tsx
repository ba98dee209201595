import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView } from 'react-native';

import type { PdfViewProps } from '../../src/services/pdfView';

/** Loaded by dev/public/phone.html. */
declare const pdfjsLib: typeof PdfJs;

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const pdf = await pdfjsLib.getDocument(uri).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 1.5 });
    const { items } = await page.getTextContent();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel:
        items.map(item => ('str' in item ? item.str : '')).join(' ') || `Page ${pageNumber}`,
      style: 'display: block; width: 100%; margin-bottom: 12px',
    });
    await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

/** Draws the file's pages in a browser. Jest has no DOM, so only the container renders there. */
export function FakePdfView({ uri, onError }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current;
    if (container) {
      renderPages(uri).then(
        pages => container.replaceChildren(...pages),
        () => reportError(),
      );
    }
  }, [uri]);

  return (
    <ScrollView testID="pdf-view" tabIndex={0}>
      <div ref={containerRef} />
    </ScrollView>
  );
}
