// PaddleOCR off the page's thread, driven by services/pictureReader.web.js. Browsers load this file as it is.
import * as ort from './ocr/onnxruntime.js';
import { DetectionService, normalizeInputToRgb, RecognitionService } from './ocr/paddleocr.js';

const MOST_PIXELS_KEPT = 20e6;

let detector;
let recognizer;
let picture;

function startModel(files, name) {
  ort.env.wasm.wasmPaths = { wasm: URL.createObjectURL(files['onnxruntime.wasm']) };
  ort.env.wasm.numThreads = 1;
  // Every view has another size, so memory planned for one would only lie idle.
  const options = { enableCpuMemArena: false, enableMemPattern: false };
  return ort.InferenceSession.create(URL.createObjectURL(files[name]), options);
}

/** 50 megapixels are 200 MB, so a huge picture is kept at half its sides. A JPEG need never be decoded whole. */
async function decode(file, { width, height }) {
  if (width * height <= MOST_PIXELS_KEPT) return createImageBitmap(file);
  const half = { desiredWidth: Math.ceil(width / 2), desiredHeight: Math.ceil(height / 2) };
  if (file.type !== 'image/jpeg' || !self.ImageDecoder) {
    return createImageBitmap(file, { resizeWidth: half.desiredWidth });
  }
  const decoder = new ImageDecoder({ data: await file.arrayBuffer(), type: file.type, ...half });
  const { image } = await decoder.decode().finally(() => decoder.close());
  return createImageBitmap(image).finally(() => image.close());
}

/** A view of the open picture, on white. */
function pixelsOf({ x, y, width, height, degrees, scale }) {
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = scale < 0.5 ? 'medium' : 'low';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.scale(scale, scale);
  context.rotate((-degrees * Math.PI) / 180);
  context.drawImage(picture, -x, -y);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

const COMMANDS = {
  async startDetector(files) {
    detector = new DetectionService(ort, await startModel(files, 'detection.onnx'), {
      boxScoreThreshold: 0.45,
      unclipRatio: 1.8,
    });
  },
  async startRecognizer(files) {
    const charactersDictionary = [...(await files['characters.txt'].text()).split('\n'), ' '];
    // The default width would pad a short line to several times its length, and its time.
    recognizer = new RecognitionService(ort, await startModel(files, 'recognition.onnx'), {
      charactersDictionary,
      imageWidth: 64,
    });
  },
  async open({ uri, ...size }) {
    picture = await decode(await (await fetch(uri)).blob(), size);
    return { width: picture.width, height: picture.height };
  },
  close: () => picture.close(),
  cut: (views) => views.map(pixelsOf),
  detect: (view) => detector.run(normalizeInputToRgb(pixelsOf(view)), { maxSideLength: Infinity }),
  async recognize(pixels) {
    const whole = { x: 0, y: 0, width: pixels.width, height: pixels.height };
    const [line] = await recognizer.run(normalizeInputToRgb(pixels), [whole]);
    return line;
  },
};

self.onmessage = async ({ data: { command, argument } }) => {
  try {
    self.postMessage({ result: await COMMANDS[command](argument) });
  } catch (error) {
    self.postMessage({ error: String(error) });
  }
};
