import { fireEvent, screen, within } from '@testing-library/react-native';

import { pickDate, typeInField } from '@/tests/form-actions';
import { renderApp } from '@/tests/render-app';
import { pressButton, pressControl } from '@/tests/user-actions';

import { type CalculatorId, clearCalculatorForm } from './calculator-forms';
import { CALCULATORS } from './calculator-list';

const getResultCard = () => screen.getByTestId('result-card');

beforeEach(() => (Object.keys(CALCULATORS) as CalculatorId[]).forEach(clearCalculatorForm));

describe('EMI', () => {
  async function enterLoan() {
    const services = await renderApp({ url: '/calculators' });
    await pressButton(/^EMI/);
    typeInField('Loan amount', '1000000');
    typeInField('Interest rate', '12');
    typeInField('Tenure', '12');
    return services;
  }

  test('acceptance check 10: 1000000 at 12% for 12 months shows ₹88,848.79', async () => {
    await enterLoan();
    expect(within(getResultCard()).getByText('₹88,848.79')).toBeOnTheScreen();
  });

  test('a large amount is grouped and named', async () => {
    await enterLoan();
    expect(screen.getByLabelText('Loan amount')).toHaveDisplayValue('10,00,000');
    expect(screen.getByText('10 lakh')).toBeOnTheScreen();
  });

  test('a tenure in years counts twelve months a year', async () => {
    await enterLoan();
    typeInField('Tenure', '1');
    await pressControl('radio', 'Years');
    expect(getResultCard()).toHaveTextContent(/₹88,848.79/);
  });

  test('the result stays above the keyboard while a field has the focus', async () => {
    await enterLoan();
    fireEvent(screen.getByLabelText('Loan amount'), 'focus');
    expect(screen.getByTestId('summary-bar')).toHaveTextContent('Monthly EMI₹88,848.79');
  });

  test.each([
    ['Interest rate', '8,5', /Check the commas/],
    ['Interest rate', '1.2.3', /Check the dots/],
    ['Tenure', '601', 'Enter a number from 1 to 600.'],
    ['Loan amount', '0', 'Enter a number from ₹1 to ₹10,00,00,00,000.'],
  ])('%s of %j gives a message instead of a result', async (label, text, message) => {
    await enterLoan();
    typeInField(label, text);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.queryByTestId('result-card')).toBeNull();
  });

  test('Clear empties the form', async () => {
    await enterLoan();
    await pressButton('Clear');
    expect(screen.getAllByDisplayValue('')).toHaveLength(3);
  });

  test('an entry survives leaving the screen, without being stored', async () => {
    const { storage } = await enterLoan();
    await pressButton('Back');
    await pressButton(/^EMI/);
    expect(getResultCard()).toHaveTextContent(/₹88,848.79/);
    expect([...storage.items.keys()]).toEqual(['dinavani.settings']);
  });

  test('the schedule states the adjusted last instalment', async () => {
    await enterLoan();
    await pressButton(/^Repayment schedule/);
    expect(screen.getByText(/The last instalment is ₹88,848.76/)).toBeOnTheScreen();
  });

  test('a link to the schedule without a loan opens the form', async () => {
    await renderApp({ url: '/calculators/emi-schedule' });
    expect(screen.getByLabelText('Loan amount')).toBeOnTheScreen();
  });

  test('a digit typed among zeros keeps the cursor beside it', async () => {
    await enterLoan();
    const field = screen.getByLabelText('Loan amount');
    fireEvent(field, 'change', { nativeEvent: { selection: { start: 2, end: 2 } } });
    fireEvent.changeText(field, '100,00,000');
    expect(field.props).toMatchObject({ value: '1,00,00,000', selection: { start: 3, end: 3 } });
  });
});

test('GST is removed at the chosen rate', async () => {
  await renderApp({ url: '/calculators/gst' });
  await pressControl('radio', 'Remove GST');
  await pressControl('radio', '40%');
  typeInField('Amount with GST', 'Rs. 1,400/-');
  expect(getResultCard()).toHaveTextContent(/₹1,000.00CGST 20%₹200.00SGST 20%₹200.00/);
});

test('a bill of ₹100 among three names who pays the odd paisa', async () => {
  await renderApp({ url: '/calculators/bill-split' });
  typeInField('Bill amount', '100');
  await pressButton('Add a person');
  expect(getResultCard()).toHaveTextContent(/1 person pays₹33.342 people each pay₹33.33/);
});

test('rent follows the weights of the people who remain', async () => {
  await renderApp({ url: '/calculators/rent-split' });
  typeInField('Total rent', '30000');
  await pressButton('Add a person');
  typeInField('Share of person 3', '2');
  await pressButton('Remove person 1');
  expect(getResultCard()).toHaveTextContent(/Person 1₹10,000.00Person 2₹20,000.00$/);
});

test('removing the focused person removes the bar above the keyboard', async () => {
  await renderApp({ url: '/calculators/rent-split' });
  await pressButton('Add a person');
  fireEvent(screen.getByLabelText('Share of person 3'), 'focus');
  await pressButton('Remove person 3');
  expect(screen.queryByTestId('summary-bar')).toBeNull();
});

test('the date difference runs to today by default', async () => {
  await renderApp({ url: '/calculators/date-difference' });
  await pickDate('Start date', ['1 January 2027']);
  expect(getResultCard()).toHaveTextContent(/0years0months14days/);
});

test('the age comes with total days and the next birthday', async () => {
  await renderApp({ url: '/calculators/age' });
  await pickDate('Date of birth', ['1990–1999', '1990', 'August', '20 August 1990']);
  expect(getResultCard()).toHaveTextContent(
    /36years4months26days.*Total days13,297Next birthdayFriday, 20 August 2027/,
  );
});

test('the age of a future birth is refused', async () => {
  await renderApp({ url: '/calculators/age' });
  await pickDate('Date of birth', ['2020–2027', '2027', 'January', '16 January 2027']);
  expect(screen.getByRole('alert')).toHaveTextContent('The date of birth cannot be in the future.');
});
