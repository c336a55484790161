<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pay Ringwear</title>
    <link rel="stylesheet" href="/static/page.css" />
    <style>
      .amount {
        margin: 0;
        font-size: 44px;
        letter-spacing: -1px;
      }
      .payment-card {
        display: grid;
        align-content: space-between;
        box-sizing: border-box;
        aspect-ratio: 1.7;
        margin-top: 24px;
        padding: 22px;
        border-radius: 16px;
        background: linear-gradient(135deg, #1b2a6b, #5a3fd1);
        color: #fff;
      }
      .payment-card div {
        display: flex;
        justify-content: space-between;
      }
      .payment-card code {
        font-size: 21px;
      }
    </style>
  </head>
  <body>
    <header><strong>Fake Payments</strong><span>Development only</span></header>
    <form method="post">
      <main>
        <p>Pay Ringwear</p>
        <h1 class="amount">{{ payment.amount }} {{ payment.currency }}</h1>
        <p>{{ payment.description }}</p>
        <div class="payment-card">
          <strong>Test card</strong>
          <code>0000 0000 0000 0000</code>
          <div><span>A. Collector</span><span>12/34</span></div>
        </div>
        <p>No money moves on this page. Choose how the payment ends.</p>
      </main>
      <footer>
        {% if payment.status == "pending" %}
        <button name="decision" value="pay" class="primary">Pay</button>
        <button name="decision" value="decline">Decline</button>
        <button name="decision" value="abandon">Abandon</button>
        {% else %}
        <p>This payment has {{ payment.status }}.</p>
        <button name="decision" value="abandon" class="primary">Return to Ringwear</button>
        {% endif %}
      </footer>
    </form>
  </body>
</html>
