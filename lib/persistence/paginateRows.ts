import type { Page } from './tableFormat';

/** Far below Android's 2 MB limit on one value, even at three UTF-8 bytes a character. */
export const MAX_PAGE_CHARS = 64_000;

export interface Pagination {
  pages: Page[];
  /** The JSON text of each page that is not yet in storage, by page id. */
  newPageTexts: Map<number, string>;
}

/** Splits `rows` into pages, and reuses each stored page whose rows are all unchanged. */
export function paginateRows(
  rows: readonly unknown[],
  storedPages: readonly Page[],
  firstFreeId: number,
): Pagination {
  const pagesByFirstRow = new Map(storedPages.map(page => [page.rows[0], page]));
  const pages: Page[] = [];
  const newPageTexts = new Map<number, string>();
  let buffer = { rows: [] as unknown[], texts: [] as string[], charCount: 0 };

  function flushBuffer(): void {
    if (buffer.rows.length === 0) return;
    const id = firstFreeId + newPageTexts.size;
    pages.push({ id, rows: buffer.rows, charCount: buffer.charCount });
    newPageTexts.set(id, `[${buffer.texts.join(',')}]`);
    buffer = { rows: [], texts: [], charCount: 0 };
  }

  function appendToBuffer(row: unknown): void {
    const text = JSON.stringify(row);
    if (buffer.charCount + text.length > MAX_PAGE_CHARS) flushBuffer();
    buffer.rows.push(row);
    buffer.texts.push(text);
    buffer.charCount += text.length + 1;
  }

  function findUnchangedPage(startIndex: number): Page | undefined {
    const page = pagesByFirstRow.get(rows[startIndex]);
    return page?.rows.every((row, offset) => row === rows[startIndex + offset]) ? page : undefined;
  }

  /** A small page absorbs the new rows after it, so that single additions do not each get a page. */
  function shouldAbsorbNextRow(page: Page, nextIndex: number): boolean {
    const isSmall = page.charCount < MAX_PAGE_CHARS / 2;
    return isSmall && nextIndex < rows.length && !findUnchangedPage(nextIndex);
  }

  let index = 0;
  while (index < rows.length) {
    const page = findUnchangedPage(index);
    if (page && !shouldAbsorbNextRow(page, index + page.rows.length)) {
      flushBuffer();
      pages.push(page);
      index += page.rows.length;
    } else {
      appendToBuffer(rows[index]);
      index += 1;
    }
  }
  flushBuffer();
  return { pages, newPageTexts };
}
