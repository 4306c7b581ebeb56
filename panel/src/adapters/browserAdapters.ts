import { findLanguage } from '../locales';
import { createCamera } from './camera';
import { createTones } from './tones';
import type { PanelAdapters } from './types';
import { createWebRtcPeer } from './webRtcPeer';

const TOKEN_KEY = 'lintel.panel.token';

export interface MediaSources {
  openCamera: () => Promise<MediaStream>;
  openMicrophone: () => Promise<MediaStream>;
}

export function createBrowserAdapters({ openCamera, openMicrophone }: MediaSources): PanelAdapters {
  const requestedLanguage = new URLSearchParams(location.search).get('lang') ?? '';
  return {
    baseUrl: location.origin,
    fetch: (request, init) => fetch(request, init),
    defaultLanguage: findLanguage([requestedLanguage, ...navigator.languages]),
    tokenStore: {
      getToken: () => localStorage.getItem(TOKEN_KEY),
      setToken: (token) =>
        token ? localStorage.setItem(TOKEN_KEY, token) : localStorage.removeItem(TOKEN_KEY),
    },
    camera: createCamera(openCamera),
    tones: createTones(),
    openMicrophone,
    createPeer: createWebRtcPeer,
  };
}
