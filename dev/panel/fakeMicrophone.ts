let context: AudioContext | undefined;
let output: GainNode | undefined;

/** A quiet hum with a syllable-like rhythm, so that the receiver measures audio energy. */
function createVoice(audioContext: AudioContext): GainNode {
  const voice = new OscillatorNode(audioContext, { type: 'triangle', frequency: 196 });
  const rhythm = new OscillatorNode(audioContext, { frequency: 1.5 });
  const envelope = new GainNode(audioContext, { gain: 0.03 });
  rhythm.connect(new GainNode(audioContext, { gain: 0.025 })).connect(envelope.gain);
  voice.connect(envelope);
  voice.start();
  rhythm.start();
  return envelope;
}

export async function openFakeMicrophone(): Promise<MediaStream> {
  context ??= new AudioContext();
  output ??= createVoice(context);
  void context.resume();
  const destination = new MediaStreamAudioDestinationNode(context);
  output.disconnect();
  output.connect(destination);
  return destination.stream;
}
