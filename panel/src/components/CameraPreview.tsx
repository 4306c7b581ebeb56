import { type ReactNode, useEffect, useRef } from 'react';

interface CameraPreviewProps {
  stream: MediaStream | null;
  label: string;
}

export function CameraPreview({ stream, label }: CameraPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);
  return <video ref={videoRef} className="preview" aria-label={label} autoPlay muted playsInline />;
}
