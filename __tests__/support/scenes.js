// A picture without pixels: `{ width, height, ground, lines }`, where each line has its text and four corners.
// It shares no geometry with the app, so that it can show the app's to be wrong.

const LETTER_WIDTH = 0.55;
const LINE_SPACING = 1.5;

function rotated({ x, y }, degrees) {
  const angle = Math.atan2(y, x) + (degrees * Math.PI) / 180;
  return { x: Math.hypot(x, y) * Math.cos(angle), y: Math.hypot(x, y) * Math.sin(angle) };
}

/** Rows of `lineHeight` pixels, centred on `x` and `y` and turned clockwise by `turn` degrees. */
function layOut({ text, x, y, lineHeight = 70, turn = 0 }) {
  const rows = text.split('\n').filter(Boolean);
  return rows.map((row, at) => {
    const side = (row.length * lineHeight * LETTER_WIDTH) / 2;
    const top = (at - rows.length / 2) * lineHeight * LINE_SPACING;
    const corners = [
      { x: -side, y: top },
      { x: side, y: top },
      { x: side, y: top + lineHeight },
      { x: -side, y: top + lineHeight },
    ].map((corner) => rotated(corner, turn));
    return { text: row, cornerPoints: corners.map((corner) => ({ x: x + corner.x, y: y + corner.y })) };
  });
}

/** A scene of one label's fields, or of several `labels`. By default a label is in the middle of a phone's photo. */
export function sceneOf({ width = 3000, height = 4000, ground = 'white', labels, ...onlyLabel }) {
  const lines = (labels ?? [onlyLabel]).flatMap((label) => layOut({ x: width / 2, y: height / 2, ...label }));
  return { width, height, ground, lines };
}

function redrawn(scene, { width, height }, move) {
  if (![width, height].every((side) => Number.isInteger(side) && side > 0)) throw new Error('Invalid size');
  const lines = scene.lines.map((line) => ({ ...line, cornerPoints: line.cornerPoints.map(move) }));
  const isInside = ({ x, y }) => x >= -1 && y >= -1 && x <= width + 1 && y <= height + 1;
  return { ...scene, width, height, lines: lines.filter((line) => line.cornerPoints.every(isInside)) };
}

export const SCENE_EDITS = {
  crop(scene, { originX, originY, ...size }) {
    const room = [originX, originY, scene.width - originX - size.width, scene.height - originY - size.height];
    if (!room.every((pixels) => Number.isInteger(pixels) && pixels >= 0)) throw new Error('Invalid crop');
    return redrawn(scene, size, ({ x, y }) => ({ x: x - originX, y: y - originY }));
  },
  resize: (scene, size) =>
    redrawn(scene, size, ({ x, y }) => ({
      x: (x * size.width) / scene.width,
      y: (y * size.height) / scene.height,
    })),
  rotate(scene, degrees) {
    const diagonals = [1, -1].map((sign) => rotated({ x: scene.width, y: sign * scene.height }, degrees));
    const [width, height] = ['x', 'y'].map((axis) =>
      Math.max(1, Math.floor(Math.max(...diagonals.map((diagonal) => Math.abs(diagonal[axis]))))),
    );
    return redrawn(scene, { width, height }, (point) => {
      const { x, y } = rotated({ x: point.x - scene.width / 2, y: point.y - scene.height / 2 }, degrees);
      return { x: x + width / 2, y: y + height / 2 };
    });
  },
};

/** Like ML Kit on iOS at its worst: it misses sideways and tiny text, and garbles small or tilted text. */
export function textLinesIn({ ground, lines }) {
  return (ground === 'white' ? lines : []).flatMap((line) => {
    const [first, second, third] = line.cornerPoints;
    const tilt = Math.abs((Math.atan2(second.y - first.y, second.x - first.x) * 180) / Math.PI);
    const height = Math.hypot(third.x - second.x, third.y - second.y);
    if (tilt > 50 || height < 8) return [];
    return tilt > 15 || height < 16 ? { ...line, text: line.text.replace(/\S/g, 'w') } : line;
  });
}
