const FONT_SIZES = [29, 26, 23, 20];
export const LINE_HEIGHT_RATIO = 1.31;

const NARROW_GLYPH_WIDTH_EM = 0.48;
const WIDE_GLYPH = /[\u1100-\u11ff\u2e80-\ud7ff\uf900-\ufaff\uff00-\uff60]/g;
/** The average share of a line that is filled before a word wraps. */
const LINE_FILL_RATIO = 0.9;

interface TextBox {
  width: number;
  height: number;
  /** The system font scale that applies to the text. */
  fontScale: number;
}

function estimateWidthEm(paragraph: string): number {
  const wideGlyphCount = paragraph.match(WIDE_GLYPH)?.length ?? 0;
  return wideGlyphCount + (paragraph.length - wideGlyphCount) * NARROW_GLYPH_WIDTH_EM;
}

/**
 * Returns the largest font size at which `text` is expected to fit `box`, or else the smallest.
 * Estimating instead of measuring lets a sentence appear at its final size in the first frame.
 */
export function selectSentenceFontSize(text: string, box: TextBox): number {
  const paragraphWidthsEm = text.split('\n').map(estimateWidthEm);

  function estimateHeight(fontSize: number): number {
    const emSize = fontSize * box.fontScale;
    const lineCount = paragraphWidthsEm.reduce(
      (sum, widthEm) => sum + Math.ceil((widthEm * emSize) / (box.width * LINE_FILL_RATIO)),
      0,
    );
    return lineCount * emSize * LINE_HEIGHT_RATIO;
  }

  return (
    FONT_SIZES.find((fontSize) => estimateHeight(fontSize) <= box.height) ?? Math.min(...FONT_SIZES)
  );
}
