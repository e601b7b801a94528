#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback.
set -euo pipefail

# Debian keeps the server's programs off PATH.
for bin in /usr/lib/postgresql/*/bin; do
  PATH="$bin:$PATH"
done

folder=$(mktemp -d)
password=$(node -p 'crypto.randomUUID()')
port=$(node -e '
  const server = net.createServer().listen(0, "127.0.0.1", () => {
    process.stdout.write(String(server.address().port));
    server.close();
  })')
echo "$password" >"$folder/password"

# PostgreSQL refuses to run as root.
owner=(env)
if [ "$(id -u)" = 0 ]; then
  chown -R postgres "$folder"
  owner=(setpriv --reuid postgres --regid postgres --init-groups)
fi
as_owner() { (cd "$folder" && "${owner[@]}" "$@" >/dev/null); }

trap 'as_owner pg_ctl stop -D data -m immediate || true; rm -rf "$folder"' EXIT
as_owner initdb -D data -U referee --pwfile password -A scram-sha-256 \
  -E UTF8 --no-locale --no-sync
as_owner pg_ctl start -D data -w -l server.log -o "-h 127.0.0.1 -p $port -k ''"

TEST_DATABASE_URL="postgres://referee:$password@127.0.0.1:$port/postgres" "$@"
