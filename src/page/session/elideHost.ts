/**
 * Shortens `host` to `maxLength` characters from the left, because its end
 * names the owner: `bank.example.com.example.net` belongs to `example.net`.
 */
export function elideHost(host: string, maxLength: number): string {
  return host.length <= maxLength ? host : `…${host.slice(1 - maxLength)}`;
}
