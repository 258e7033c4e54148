import axios from 'axios';
import {useEffect, useState} from 'react';
import type {FakeMessage} from '../../fake-api/switches';
import {Section} from './controls';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 3;

interface FakeApiMessagesProps {
  apiUrl: string;
}

export const FakeApiMessages = ({apiUrl}: FakeApiMessagesProps) => {
  const [messages, setMessages] = useState<FakeMessage[]>([]);

  useEffect(() => {
    const loadMessages = () =>
      axios.get<FakeMessage[]>(`${apiUrl}/fake/messages`).then(
        response => setMessages(response.data.slice(0, VISIBLE_MESSAGE_COUNT)),
        // A stopped API has lost its messages.
        () => setMessages([]),
      );
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl]);

  return (
    <Section title="Mail and SMS">
      {messages.length === 0 && (
        <p>Sign in with any address. Its link appears here.</p>
      )}
      {messages.map(({id, to, text, link}) =>
        link ? (
          <a key={id} href={link}>
            Open the link sent to {to}
          </a>
        ) : (
          <p key={id}>
            {to}: {text}
          </p>
        ),
      )}
    </Section>
  );
};
