import { removeAudioVideo, updateAudioVideo } from '../../stores/call';
import { getServices } from '../appServices';
import { MediaSession } from '../media/mediaSession';
import { fetchCall, getCancelReason, mediaSignaling, postAccept } from './callApi';
import type { CallEvent, CallPhase, LiveCall, ServerCall } from './callTypes';

// A cancel is delivered at most once, and ringing must stop within 2 s of a lost one.
const POLL_INTERVALS_MS: Record<CallPhase, number> = {
  ringing: 1_000,
  accepting: 1_000,
  active: 5_000,
};

type Dispatch = (event: CallEvent) => void;

/** Dispatches the server's view of a call. A transient failure is left to the next poll. */
export async function reportServerCall(
  callId: string,
  request: Promise<ServerCall>,
  dispatch: Dispatch,
): Promise<void> {
  const event = await request.then(
    (call): CallEvent => ({ type: 'call_fetched', call, nowMs: Date.now() }),
    (error: unknown): CallEvent | null => {
      const reason = getCancelReason(error);
      return reason && { type: 'call_cancelled', callId, reason };
    },
  );
  if (event) dispatch(event);
}

/** The timers and the media of one live call. */
export class CallRuntime {
  readonly media: MediaSession;
  private phase: CallPhase | null = null;
  private deadlineMs: number | null = null;
  private pollTimer?: ReturnType<typeof setInterval>;
  private deadlineTimer?: ReturnType<typeof setTimeout>;
  private readonly callId: string;

  constructor(
    { callId, hasCamera }: LiveCall,
    private readonly dispatch: Dispatch,
  ) {
    this.callId = callId;
    this.media = new MediaSession({
      engine: getServices().mediaEngine,
      signaling: mediaSignaling,
      hasCamera,
      onChange: (mediaState) => updateAudioVideo(callId, mediaState),
    });
  }

  /** Brings the timers and the media in line with `call`. */
  update(call: LiveCall): void {
    if (call.deadlineMs !== this.deadlineMs) this.scheduleDeadline(call.deadlineMs);
    if (call.phase !== this.phase && !call.isTest) this.startPolling(call.phase);
    if (call.mediaRoom) this.media.connect(call.mediaRoom);
  }

  close(): void {
    clearInterval(this.pollTimer);
    clearTimeout(this.deadlineTimer);
    this.media.close();
    removeAudioVideo(this.callId);
  }

  private scheduleDeadline(deadlineMs: number): void {
    this.deadlineMs = deadlineMs;
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = setTimeout(
      () => this.dispatch({ type: 'deadline_reached', callId: this.callId }),
      deadlineMs - Date.now(),
    );
  }

  private startPolling(phase: CallPhase): void {
    this.phase = phase;
    // An accept is idempotent for the winner, so repeating it is both the retry and the poll.
    const requestCall = phase === 'accepting' ? postAccept : fetchCall;
    clearInterval(this.pollTimer);
    this.pollTimer = setInterval(
      () => void reportServerCall(this.callId, requestCall(this.callId), this.dispatch),
      POLL_INTERVALS_MS[phase],
    );
  }
}
