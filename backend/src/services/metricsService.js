import { Gauge, Histogram, Registry } from 'prom-client';
import { recordImports } from '../db/schema/index.js';

/** The request durations and the pool waiters are this process's. The other metrics are read from the database. */
export function createMetricsService({ database, clock, logger, ledgerMetricsService }) {
  const requestDuration = new Histogram({
    name: 'luban_request_duration_seconds',
    help: 'Time from the start of a request to the end of its response.',
    labelNames: ['method', 'route', 'status'],
    registers: [],
  });

  const getAgeSeconds = (date) => (clock.now() - date) / 1000;

  function addGauge(registry, name, help, value) {
    if (value !== undefined) {
      new Gauge({ name, help, registers: [registry] }).set(value);
    }
  }

  async function addPaymentGauges(registry) {
    const ledger = await ledgerMetricsService.getLedgerMetrics();
    const oldestAgeSeconds = ledger.oldestOpenPaymentAt ? getAgeSeconds(ledger.oldestOpenPaymentAt) : 0;
    addGauge(registry, 'luban_open_payments', 'Payments without an outcome.', ledger.openPaymentCount);
    addGauge(registry, 'luban_oldest_open_payment_age_seconds', 'Age of the oldest open payment.', oldestAgeSeconds);
    addGauge(
      registry,
      'luban_unpaid_refunds',
      'Refunds that are due and not reported as paid.',
      ledger.unpaidRefundCount,
    );
    addGauge(registry, 'luban_unpaid_refunds_twd', 'Total of the unpaid refunds.', ledger.unpaidRefundAmount);
  }

  async function addImportGauge(registry) {
    const rows = await database.select().from(recordImports);
    const gauge = new Gauge({
      name: 'luban_last_import_age_seconds',
      help: 'Time since the feed or the import command last delivered the record type.',
      labelNames: ['record_type'],
      registers: [registry],
    });
    rows.forEach(({ recordType, importedAt }) => gauge.set({ record_type: recordType }, getAgeSeconds(importedAt)));
  }

  /** Returns whether it succeeded. The process's own metrics matter most while the database is failing. */
  async function tryAddDatabaseGauges(registry) {
    try {
      await addImportGauge(registry);
      await addPaymentGauges(registry);
      return true;
    } catch (error) {
      logger.warn({ error }, 'database metrics not collected');
      return false;
    }
  }

  return {
    observeRequest({ method, route = 'unmatched', status }, durationMs) {
      requestDuration.observe({ method, route, status }, durationMs / 1000);
    },

    /** Each call fills a new registry, so that a gauge that cannot be read is absent and not stale. */
    async collectMetrics() {
      const registry = new Registry();
      registry.registerMetric(requestDuration);
      const waiterCount = database.$client.countWaiters();
      addGauge(registry, 'luban_database_pool_waiters', 'Operations waiting for a connection.', waiterCount);
      const isDatabaseUp = await tryAddDatabaseGauges(registry);
      addGauge(registry, 'luban_database_up', '1 if the database answered this scrape.', Number(isDatabaseUp));
      return { contentType: registry.contentType, text: await registry.metrics() };
    },
  };
}
