import type { ReactElement } from 'react';
import { TEST_LOGIN } from '../../firebase/testLogin';

const SAMPLE_ADDRESSES = [
  ['example.org', 'An article'],
  ['links.example', 'All sample sites'],
  ['form.example', 'A form'],
  ['slow.example', 'Loading and errors'],
];

const WATCH_GESTURES = [
  ['Drag right, or Esc', 'Back'],
  ['Drag left', 'Forward, row actions'],
  ['Hold a letter', 'Accents'],
  ['Scroll on the crown', 'Turn it'],
  ['Click the crown', 'Watch face'],
];

export function Guide({ hasFirebase }: { hasFirebase: boolean }): ReactElement {
  return (
    <aside>
      <h1>Porthole</h1>
      <p>The watch browser and its phone companion, running side by side.</p>

      <h2>Test login</h2>
      {hasFirebase ? (
        <>
          <dl>
            <dt>Email</dt>
            <dd>
              <code>{TEST_LOGIN.email}</code>
            </dd>
            <dt>Password</dt>
            <dd>
              <code>{TEST_LOGIN.password}</code>
            </dd>
          </dl>
          <p>Sign in from Settings on both devices to see them sync.</p>
        </>
      ) : (
        <p>Sync is off, because the Firebase emulators are not running.</p>
      )}

      <h2>Addresses to try</h2>
      <DefinitionList entries={SAMPLE_ADDRESSES} />

      <h2>With a mouse</h2>
      <DefinitionList entries={WATCH_GESTURES} />
    </aside>
  );
}

function DefinitionList({ entries }: { entries: string[][] }): ReactElement {
  return (
    <dl>
      {entries.flatMap(([term, description]) => [
        <dt key={term}>{term}</dt>,
        <dd key={description}>{description}</dd>,
      ])}
    </dl>
  );
}
