import './frame.css';

import {useState, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

import {ControlPanel} from './ControlPanel';

/** The phone's screen, bezel and margin. A shorter window scales the phone down. */
const FULL_SCALE_HEIGHT = 892;

export function FramePage(): ReactNode {
  const [isInBackground, setIsInBackground] = useState(false);
  const {height} = useWindowDimensions();
  const scale = Math.min(1, height / FULL_SCALE_HEIGHT);

  return (
    <main className="frame-page">
      <div className="phone" style={{transform: `scale(${scale})`}}>
        <iframe title="Okatte" src={location.href} inert={isInBackground} />
      </div>
      <ControlPanel
        isInBackground={isInBackground}
        onToggleBackground={() => setIsInBackground(!isInBackground)}
      />
    </main>
  );
}
