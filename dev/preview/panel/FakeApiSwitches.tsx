import axios from 'axios';
import {useEffect, useState} from 'react';
import type {FakeSwitches} from '../../fake-api/switches';
import {Checkbox, Section, Select} from './controls';

const LATENCY_OPTIONS: [number, string][] = [
  [0, 'None'],
  [500, '0.5 s'],
  [3000, '3 s'],
  [25_000, '25 s (times out)'],
];

const FAILURE_OPTIONS: [FakeSwitches['failureStatus'], string][] = [
  [null, 'Normal'],
  [400, '400 Bad Request'],
  [500, '500 Server Error'],
];

const MEASUREMENT_OPTIONS: [FakeSwitches['measurement'], string][] = [
  ['measured', 'Measured'],
  ['low_confidence', 'Uncertain species'],
  ['marker_not_found', 'Marker not found'],
];

interface FakeApiSwitchesProps {
  apiUrl: string;
}

export const FakeApiSwitches = ({apiUrl}: FakeApiSwitchesProps) => {
  const switchesUrl = `${apiUrl}/fake/switches`;
  const [switches, setSwitches] = useState<FakeSwitches>();

  useEffect(() => {
    axios.get<FakeSwitches>(switchesUrl).then(({data}) => setSwitches(data));
  }, [switchesUrl]);

  if (!switches) {
    return null;
  }

  const updateSwitches = (changes: Partial<FakeSwitches>) => {
    setSwitches({...switches, ...changes});
    return axios.patch(switchesUrl, changes);
  };

  return (
    <Section title="In-memory API">
      <Select
        label="Latency"
        value={switches.latencyMs}
        options={LATENCY_OPTIONS}
        onChange={latencyMs => updateSwitches({latencyMs})}
      />
      <Select
        label="Responses"
        value={switches.failureStatus}
        options={FAILURE_OPTIONS}
        onChange={failureStatus => updateSwitches({failureStatus})}
      />
      <Select
        label="Measurement"
        value={switches.measurement}
        options={MEASUREMENT_OPTIONS}
        onChange={measurement => updateSwitches({measurement})}
      />
      <Checkbox
        label="Server offline"
        isChecked={switches.isOffline}
        onChange={isOffline => updateSwitches({isOffline})}
      />
      <Checkbox
        label="Measuring paused"
        isChecked={switches.isMeasuringPaused}
        onChange={isMeasuringPaused => updateSwitches({isMeasuringPaused})}
      />
    </Section>
  );
};
