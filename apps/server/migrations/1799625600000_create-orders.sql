-- Up Migration

CREATE TABLE orders (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- A server sees the orders of its own environment only.
  environment text NOT NULL CHECK (environment IN ('production', 'sandbox')),
  order_no text NOT NULL CHECK (order_no = upper(btrim(order_no))),
  created_at timestamptz NOT NULL DEFAULT now(),
  revoked_at timestamptz,
  UNIQUE (environment, order_no)
);

CREATE TABLE order_installs (
  order_id bigint NOT NULL REFERENCES orders (id) ON DELETE CASCADE,
  install_id uuid NOT NULL,
  bound_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (order_id, install_id)
);

CREATE TABLE restore_failures (
  client_key text PRIMARY KEY,
  failure_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE restore_failures, order_installs, orders;
