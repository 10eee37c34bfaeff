// Loaded with `import()`. Importing the package itself that way would give Node
// its ES module build beside the CommonJS one, and disable tree shaking.
export {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
