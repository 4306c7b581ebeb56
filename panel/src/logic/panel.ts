import type { Schemas, StreamEvent } from '@lintel/api-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Camera, PanelAdapters } from '../adapters/types';
import { type CallController, createCallController, isCallInProgress } from './callController';
import { createEntryController, type EntryController } from './entryController';
import { createSession, type Session } from './session';

export const IDLE_TIMEOUT_MS = 45_000;
/** Equals the period in which the host can admit a waiting guest. */
export const HOST_WAIT_TIMEOUT_MS = 120_000;
export const DOOR_OPEN_DISPLAY_MS = 8_000;

export type ScreenName = 'home' | 'directory' | 'keypad' | 'scanner';

export interface VisitState {
  screen: ScreenName;
  language: Schemas['Language'];
  isDoorOpen: boolean;
}

export interface Panel {
  session: Session;
  calls: CallController;
  entries: EntryController;
  camera: Camera;
  visit: StoreApi<VisitState>;
  /** Leaves any call or entry and keeps the visitor's language. */
  showScreen: (screen: ScreenName) => void;
  /** Clears the previous visitor's state. */
  endVisit: () => void;
  restartIdleTimer: () => void;
}

export function createPanel(adapters: PanelAdapters): Panel {
  const visit = createStore<VisitState>(() => ({
    screen: 'home',
    language: adapters.defaultLanguage,
    isDoorOpen: false,
  }));
  const session = createSession(adapters, handleEvent);
  const calls = createCallController(session.api, adapters);
  const entries = createEntryController(session.api, showDoorOpen);
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let doorTimer: ReturnType<typeof setTimeout> | undefined;

  function handleEvent(event: StreamEvent): void {
    if (event.type === 'door_opened') showDoorOpen();
    else calls.handleEvent(event);
  }

  function showDoorOpen(): void {
    visit.setState({ isDoorOpen: true });
    adapters.tones.playChime();
    clearTimeout(doorTimer);
    doorTimer = setTimeout(() => {
      if (isCallInProgress(calls.store.getState())) visit.setState({ isDoorOpen: false });
      else endVisit();
    }, DOOR_OPEN_DISPLAY_MS);
  }

  function showScreen(screen: ScreenName): void {
    clearTimeout(doorTimer);
    calls.endCall();
    entries.reset();
    visit.setState({ screen, isDoorOpen: false });
  }

  function endVisit(): void {
    showScreen('home');
    visit.setState({ language: adapters.defaultLanguage });
    clearTimeout(idleTimer);
  }

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    if (isCallInProgress(calls.store.getState())) return;
    const entry = entries.store.getState();
    const isWaitingForHost = entry.phase === 'refused' && entry.refusal.hostNotified;
    idleTimer = setTimeout(endVisit, isWaitingForHost ? HOST_WAIT_TIMEOUT_MS : IDLE_TIMEOUT_MS);
  }

  for (const store of [visit, calls.store, entries.store]) store.subscribe(restartIdleTimer);
  session.store.subscribe(({ status }) => {
    if (status === 'revoked') endVisit();
  });

  const { camera } = adapters;
  return { session, calls, entries, camera, visit, showScreen, endVisit, restartIdleTimer };
}
