import { createContext, use, useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { MapDrawing } from './MapDrawing';

// A degree of longitude relative to a degree of latitude, in Taiwan.
const LONGITUDE_RATIO = 0.915;
const MAX_PIXELS_PER_DEGREE = 3000;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

const ProjectionContext = createContext(null);

/** Drag to pan, and scroll to zoom. */
function MapView({ viewport: targetViewport, isFollowing = true, onTouch, onZoom, children }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [userMove, setUserMove] = useState(null);
  const targetKey = JSON.stringify([isFollowing && targetViewport]);
  if (userMove && isFollowing && userMove.targetKey !== targetKey) {
    setUserMove(null);
  }

  const viewport = userMove?.viewport ?? targetViewport;
  const scale = Math.min(
    height / viewport.latSpan,
    width / (viewport.lngSpan * LONGITUDE_RATIO),
    MAX_PIXELS_PER_DEGREE,
  );
  const moveViewport = (changes) => setUserMove({ targetKey, viewport: { ...viewport, ...changes } });
  const projectPosition = ({ lat, lng }) => ({
    x: width / 2 + (lng - viewport.lng) * scale * LONGITUDE_RATIO,
    y: height / 2 - (lat - viewport.lat) * scale,
  });

  useEffect(() => {
    onZoom?.(viewport.latSpan);
  }, [onZoom, viewport.latSpan]);

  function handlePointerMove({ buttons, movementX, movementY }) {
    if (buttons) {
      onTouch?.();
      moveViewport({ lat: viewport.lat + movementY / scale, lng: viewport.lng - movementX / scale / LONGITUDE_RATIO });
    }
  }

  function handleWheel({ deltaY }) {
    const factor = 2 ** (deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
    onTouch?.();
    moveViewport({ latSpan: viewport.latSpan * factor, lngSpan: viewport.lngSpan * factor });
  }

  return (
    <View
      testID="map"
      style={{ flex: 1, overflow: 'hidden', touchAction: 'none' }}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      onPointerMove={handlePointerMove}
      onWheel={handleWheel}
    >
      {scale > 0 && (
        <ProjectionContext value={projectPosition}>
          <MapDrawing scale={scale} projectPosition={projectPosition} />
          {children}
        </ProjectionContext>
      )}
    </View>
  );
}

function Marker({ position, label, zIndex, onPress, children }) {
  const { x, y } = use(ProjectionContext)(position);
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onPress={onPress}
      style={{ position: 'absolute', left: x, top: y, zIndex, transform: 'translate(-50%, -50%)' }}
    >
      {children}
    </Pressable>
  );
}

export const fakeMap = { MapView, Marker };
