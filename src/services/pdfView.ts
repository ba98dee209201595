/** The view fills its parent. */
export interface PdfViewProps {
  /** A local file, from `Files.getUri`. */
  uri: string;
  onError(): void;
}
