const LONGEST_STEM = 100;

export interface SharedFile {
  /** With its extension. It may hold a user's text, such as a well's name. */
  name: string;
  mimeType: string;
  content: string;
}

/** A name that every file system takes, and that cannot point into another folder. */
export function toSafeFileName(name: string): string {
  const cleaned = name.replace(/[\u0000-\u001f/\\:*?"<>|%#]+/g, '-').replace(/^[.\s-]+/, '');
  const dot = cleaned.includes('.') ? cleaned.lastIndexOf('.') : cleaned.length;
  return [...cleaned.slice(0, dot)].slice(0, LONGEST_STEM).join('') + cleaned.slice(dot);
}
