-- Up Migration

-- Returns 'active', 'refused' or 'rate_limited'. It is a function so that a restore takes one round
-- trip, and the order's row lock is never held across the network.
CREATE FUNCTION restore_order(
  p_environment text,
  p_order_no text,
  p_install_id uuid,
  p_max_install_count integer,
  p_install_window interval,
  p_client_key text,
  p_max_failure_count integer,
  p_failure_window interval
) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  locked_order_id bigint;
  recent_install_count integer;
BEGIN
  -- The lock serialises the restores of one order, so the count below cannot be stale.
  SELECT id INTO locked_order_id FROM orders
  WHERE environment = p_environment AND order_no = p_order_no AND revoked_at IS NULL
  FOR UPDATE;

  IF EXISTS (
    SELECT FROM order_installs WHERE order_id = locked_order_id AND install_id = p_install_id
  ) THEN
    RETURN 'active';
  END IF;

  IF EXISTS (
    SELECT FROM restore_failures
    WHERE client_key = p_client_key AND failure_count >= p_max_failure_count AND expires_at > now()
  ) THEN
    RETURN 'rate_limited';
  END IF;

  SELECT count(*) INTO recent_install_count FROM order_installs
  WHERE order_id = locked_order_id AND bound_at > now() - p_install_window;

  IF locked_order_id IS NOT NULL AND recent_install_count < p_max_install_count THEN
    INSERT INTO order_installs (order_id, install_id) VALUES (locked_order_id, p_install_id);
    RETURN 'active';
  END IF;

  -- Failures are counted in a fixed window that starts at the client's first one.
  DELETE FROM restore_failures WHERE client_key = p_client_key AND expires_at <= now();
  INSERT INTO restore_failures (client_key, failure_count, expires_at)
  VALUES (p_client_key, 1, now() + p_failure_window)
  ON CONFLICT (client_key) DO UPDATE SET failure_count = restore_failures.failure_count + 1;
  RETURN 'refused';
END
$$;

-- Down Migration

DROP FUNCTION restore_order;
