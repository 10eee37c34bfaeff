// Hermes implements these, but React Native's TypeScript preset omits them.
/// <reference lib="es2024.string" />
