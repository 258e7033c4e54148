import type {PreviewConfig} from '../previewConfig';
import {Section} from './controls';
import {FakeApiMessages} from './FakeApiMessages';
import {FakeApiSwitches} from './FakeApiSwitches';
import {PhoneSwitches} from './PhoneSwitches';

interface PanelProps {
  config: PreviewConfig;
}

export const Panel = ({config}: PanelProps) => (
  <aside className="panel">
    <h1>Tailspan preview</h1>
    {config.toolLinks && (
      <Section title="Server">
        <p>Sign in with any address. Its link arrives in the inbox.</p>
        {config.toolLinks.map(({label, url}) => (
          <a key={url} href={url} target="_blank" rel="noreferrer">
            {label}
          </a>
        ))}
        {config.loginLinks?.map(({label, url}) => (
          <a key={url} href={url}>
            {label}
          </a>
        ))}
      </Section>
    )}
    {config.isFakeApi && (
      <>
        <FakeApiMessages apiUrl={config.apiUrl} />
        <FakeApiSwitches apiUrl={config.apiUrl} />
      </>
    )}
    <PhoneSwitches />
  </aside>
);
