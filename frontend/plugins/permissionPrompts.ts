/**
 * The iOS permission prompts. The app never requests the camera, but App Store validation rejects
 * a binary that links WebRTC's capture API without NSCameraUsageDescription.
 */
export const permissionPrompts = {
  en: {
    NSMicrophoneUsageDescription: 'Lintel uses the microphone so visitors can hear you in a call.',
    NSLocationWhenInUseUsageDescription:
      'Lintel shows the nearest entrance when you arrive. Your location stays on this phone.',
    NSCameraUsageDescription: 'Lintel never uses your camera. Visitors cannot see you.',
  },
  es: {
    NSMicrophoneUsageDescription:
      'Lintel usa el micrófono para que tus visitas te oigan durante una llamada.',
    NSLocationWhenInUseUsageDescription:
      'Lintel te muestra la entrada más cercana al llegar. Tu ubicación no sale de este teléfono.',
    NSCameraUsageDescription: 'Lintel nunca usa tu cámara. Las visitas no pueden verte.',
  },
  fr: {
    NSMicrophoneUsageDescription:
      'Lintel utilise le micro pour que vos visiteurs vous entendent pendant un appel.',
    NSLocationWhenInUseUsageDescription:
      'Lintel affiche l’entrée la plus proche à votre arrivée. Votre position reste sur ce téléphone.',
    NSCameraUsageDescription:
      'Lintel n’utilise jamais votre caméra. Les visiteurs ne vous voient pas.',
  },
};
