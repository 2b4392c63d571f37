const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;
const SAMPLES_A_WORD = 0.4 * SAMPLE_RATE;
const LOUDNESS = 6000;
const NOTES = [262, 294, 330, 392, 440];

/** Of a mono WAV file with 16-bit samples. */
function wavHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // The length of the format block.
  header.writeUInt16LE(1, 20); // Uncompressed.
  header.writeUInt16LE(1, 22); // Channels.
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes a second.
  header.writeUInt16LE(2, 32); // Bytes a sample.
  header.writeUInt16LE(16, 34); // Bits a sample.
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** The stand-in has no voice, so its caller hums one note for each word. */
export function hum(text: string) {
  const notes = text.split(/\s+/).map((word) => NOTES[word.length % NOTES.length] ?? 0);
  const samples = Int16Array.from({ length: notes.length * SAMPLES_A_WORD }, (_, index) => {
    const note = notes[Math.floor(index / SAMPLES_A_WORD)] ?? 0;
    const swell = Math.abs(Math.sin((Math.PI * index) / SAMPLES_A_WORD));
    return LOUDNESS * swell * Math.sin((2 * Math.PI * note * index) / SAMPLE_RATE);
  });
  return {
    wav: Buffer.concat([wavHeader(samples.byteLength), Buffer.from(samples.buffer)]),
    seconds: samples.length / SAMPLE_RATE,
  };
}
