import { getElement } from '../../../utils/dataset/elements';
import { addPlusSign, formatDecimalText } from '../../../utils/format/formatNumber';
import { ElementTile } from '../../components/ElementTile';
import { ElementTable } from '../../components/FormulaResult/ElementTable';
import { useTranslation } from '../../hooks/useTranslation';

const TILE_SIZE = 32;

/** The atoms on each side of a `balanceEquation` result, and the charge if it has ions. */
export function AtomCounts({ result }) {
  const { t, language } = useTranslation();

  function createRow(name, reactants, products) {
    const label = t('balancer.rowLabel', { name, reactants, products });
    return { name, label, values: [reactants, products] };
  }

  const rows = result.atomCounts.map(({ z, reactants, products }) => {
    const element = getElement(z);
    return {
      ...createRow(element.names[language], String(reactants), String(products)),
      leading: <ElementTile element={element} size={TILE_SIZE} />,
    };
  });

  const hasIons = [...result.reactants, ...result.products].some(({ charge }) => charge !== 0);
  if (hasIons) {
    const formatCharge = (charge) =>
      addPlusSign(charge, formatDecimalText(String(charge), language));
    const { reactants, products } = result.charges;
    rows.push(createRow(t('balancer.charge'), formatCharge(reactants), formatCharge(products)));
  }

  return (
    <ElementTable
      columnTitles={[t('balancer.reactants'), t('balancer.products')]}
      rows={rows}
      strongColumnIndexes={[0, 1]}
    />
  );
}
