import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDocsFromServer,
  getFirestore,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore';
import {
  EMULATOR_PROJECT_ID,
  readEmulatorHosts,
} from '../../../dev/firebase/emulatorSettings';

export const HOSTS = readEmulatorHosts(process.env);

const adminApp = initializeApp({ projectId: EMULATOR_PROJECT_ID }, 'admin');
const firestore = getFirestore(adminApp);
const [host, port] = HOSTS.firestore.split(':');
// The emulator exempts the token `owner` from the rules.
connectFirestoreEmulator(firestore, host, Number(port), {
  mockUserToken: 'owner',
});

afterAll(() => deleteApp(adminApp));

/** One user's documents, accessed without the rules. */
export function getServer(uid) {
  const getCollection = name => collection(firestore, 'users', uid, name);
  return {
    /** Documents by id. */
    async read(name) {
      const { docs } = await getDocsFromServer(getCollection(name));
      return Object.fromEntries(
        docs.map(snapshot => [snapshot.id, snapshot.data()]),
      );
    },
    write(name, documentsById) {
      const batch = writeBatch(firestore);
      for (const [id, data] of Object.entries(documentsById)) {
        batch.set(doc(getCollection(name), id), {
          serverUpdatedAt: serverTimestamp(),
          ...data,
        });
      }
      return batch.commit();
    },
    delete: (name, id) => deleteDoc(doc(getCollection(name), id)),
  };
}

/** The code in the last password reset email to `email`. */
export async function readResetCode(email) {
  const response = await fetch(
    `http://${HOSTS.auth}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  return oobCodes.findLast(code => code.email === email)?.oobCode;
}
