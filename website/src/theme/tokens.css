/* The values of LOOK.md. Type is in rem, so that it follows the browser's text size. */
:root {
  --canvas: #f6f4f9;
  --card: #ffffff;
  --input: #f9fafb;
  --text: #111827;
  --quiet: #484c56;
  --brand: #6b21a8;
  --on-brand: #ffffff;
  --brand-tint: #f3e8ff;
  --hairline: #ede8f5;
  --edge: #9d81c8;
  --danger: #ae1c1c;
  --on-danger: #ffffff;
  --green: #0f5d2d;
  --green-tint: #d1fae5;
  --amber: #853d07;
  --amber-tint: #fef3c7;
  --red: #971717;
  --red-tint: #fee2e2;

  --space-sm: 8px;
  --space-md: 12px;
  --space-lg: 16px;
  --space-xl: 20px;
  --space-xxl: 28px;
  --radius-input: 14px;
  --radius-button: 20px;
  --radius-card: 22px;
  --target: 56px;

  /* Up to what the width can hold with words kept whole: 200% on a phone 320 wide. */
  --body: clamp(20px, 1.25rem, max(40px, 12.5vw));
  --heading: clamp(22px, 1.375rem, max(42px, 13vw));
  --title: max(var(--heading), min(2rem, 13vw));
}

@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0d0a14;
    --card: #171322;
    --input: #1f1a2e;
    --text: #f9fafb;
    --quiet: #abb0bb;
    --brand: #c99fec;
    --on-brand: #0d0a14;
    --brand-tint: #2d1b4e;
    --hairline: #272038;
    --edge: #715ca2;
    --green: #12cc8e;
    --green-tint: #0b2e22;
    --amber: #f59f0c;
    --amber-tint: #33240a;
    --red: #f69595;
    --red-tint: #3b1212;
  }
}
