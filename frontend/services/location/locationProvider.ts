import type { PermissionStatus } from '../push/pushGateway';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Foreground location. Coordinates stay on the phone. */
export interface LocationProvider {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the function that stops the updates. A phone without a fix never calls `handler`. */
  watchPosition(handler: (position: Coordinates) => void): () => void;
}
