import type { Page } from '@playwright/test';

interface MediaProbe {
  connections: RTCPeerConnection[];
  captureRequests: MediaStreamConstraints[];
  capturedTracks: MediaStreamTrack[];
}

declare global {
  var mediaProbe: MediaProbe;
}

export interface MediaReport {
  connectedCount: number;
  /** The constraints of every getUserMedia call so far. */
  captureRequests: MediaStreamConstraints[];
  openMicrophoneCount: number;
  /** The totals below cover the open connections. */
  sentPacketCount: number;
  receivedAudioPacketCount: number;
  receivedAudioEnergy: number;
  decodedFrameCount: number;
}

/** Records the page's peer connections and captures from its next load on. */
export async function installMediaProbe(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const probe: MediaProbe = { connections: [], captureRequests: [], capturedTracks: [] };
    globalThis.mediaProbe = probe;
    globalThis.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        probe.connections.push(this);
      }
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints = {}) => {
      probe.captureRequests.push(constraints);
      const stream = await getUserMedia(constraints);
      probe.capturedTracks.push(...stream.getTracks());
      return stream;
    };
  });
}

export function readMediaReport(page: Page): Promise<MediaReport> {
  return page.evaluate(async () => {
    const { connections, captureRequests, capturedTracks } = globalThis.mediaProbe;
    const connected = connections.filter((peer) => peer.connectionState === 'connected');
    const report: MediaReport = {
      connectedCount: connected.length,
      captureRequests,
      openMicrophoneCount: capturedTracks.filter((track) => track.readyState === 'live').length,
      sentPacketCount: 0,
      receivedAudioPacketCount: 0,
      receivedAudioEnergy: 0,
      decodedFrameCount: 0,
    };
    for (const connection of connected) {
      (await connection.getStats()).forEach((stats) => {
        if (stats.type === 'outbound-rtp') report.sentPacketCount += stats.packetsSent;
        if (stats.type !== 'inbound-rtp') return;
        report.decodedFrameCount += stats.framesDecoded ?? 0;
        report.receivedAudioEnergy += stats.totalAudioEnergy ?? 0;
        if (stats.kind === 'audio') report.receivedAudioPacketCount += stats.packetsReceived;
      });
    }
    return report;
  });
}
