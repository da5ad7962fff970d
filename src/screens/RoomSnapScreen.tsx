import { LibraryGrid } from '@/components/snap/LibraryGrid';
import { SnapCamera } from '@/components/snap/SnapCamera';
import { SnapResults } from '@/components/snap/SnapResults';
import { SnapSkeleton } from '@/components/snap/SnapSkeleton';
import { SourceChooser } from '@/components/snap/SourceChooser';
import { useRoomPhoto } from '@/hooks/snap/useRoomPhoto';

export function RoomSnapScreen() {
  const { step, showChooser, ...sources } = useRoomPhoto();

  switch (step.name) {
    case 'chooser':
      return (
        <SourceChooser
          failure={step.failure}
          isCameraDenied={sources.isCameraDenied}
          isLibraryDenied={sources.isLibraryDenied}
          onOpenCamera={sources.openCamera}
          onOpenLibrary={sources.openLibrary}
          onOpenSettings={sources.openSettings}
        />
      );
    case 'camera':
      return (
        <SnapCamera
          onCapture={sources.receiveCameraPhoto}
          onError={() => showChooser('camera')}
          onClose={() => showChooser()}
        />
      );
    case 'library':
      return (
        <LibraryGrid
          onSelect={sources.loadLibraryPhoto}
          onOpenSettings={sources.openSettings}
          onClose={() => showChooser()}
        />
      );
    case 'loading':
      return <SnapSkeleton />;
    case 'photo':
      return (
        <SnapResults
          photo={step.photo}
          onRetake={() => showChooser()}
          onReadError={() => showChooser('photo')}
        />
      );
  }
}
