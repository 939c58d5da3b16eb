/** An item is an object inside two containers: the root object and one of its arrays. */
const ITEM_DEPTH = 2;

/**
 * Splits JSON text that arrives in chunks into its items and the envelope around them, so that no
 * caller holds the whole document. It tracks only nesting: `JSON.parse` checks each part's syntax.
 */
export class JsonSplitter {
  /** The text so far, with `{}` in place of each item. */
  envelopeText = '';
  private itemText: string | null = null;
  private depth = 0;
  private isInString = false;
  private isEscaped = false;

  get hasUnclosedContainer(): boolean {
    return this.depth > 0;
  }

  get bufferedLength(): number {
    return this.envelopeText.length + (this.itemText?.length ?? 0);
  }

  /** Returns the text of each item that ends in `chunk`. */
  push(chunk: string): string[] {
    const itemTexts: string[] = [];
    let startIndex = 0;
    for (let index = 0; index < chunk.length; index += 1) {
      const character = chunk[index];
      if (this.isInString) {
        this.isInString = this.isEscaped || character !== '"';
        this.isEscaped = !this.isEscaped && character === '\\';
      } else if (character === '"') {
        this.isInString = true;
      } else if (character === '{' || character === '[') {
        if (character === '{' && this.depth === ITEM_DEPTH) {
          this.envelopeText += `${chunk.slice(startIndex, index)}{}`;
          this.itemText = '';
          startIndex = index;
        }
        this.depth += 1;
      } else if (character === '}' || character === ']') {
        this.depth -= 1;
        if (this.itemText !== null && this.depth === ITEM_DEPTH) {
          itemTexts.push(this.itemText + chunk.slice(startIndex, index + 1));
          this.itemText = null;
          startIndex = index + 1;
        }
      }
    }
    if (this.itemText === null) this.envelopeText += chunk.slice(startIndex);
    else this.itemText += chunk.slice(startIndex);
    return itemTexts;
  }
}
