function pushLabelsRight(centers, labelWidth, minCenter) {
  let previousCenter = minCenter - labelWidth;
  return centers.map((center) => {
    previousCenter = Math.max(center, previousCenter + labelWidth);
    return previousCenter;
  });
}

function pushLabelsLeft(centers, labelWidth, maxCenter) {
  const mirror = (values) => values.map((value) => -value).reverse();
  return mirror(pushLabelsRight(mirror(centers), labelWidth, -maxCenter));
}

/**
 * Returns a centre for each label of the ascending `anchors`, so that labels do not overlap and
 * stay within 0 to `totalWidth`. The labels together must fit `totalWidth`. All values are in points.
 */
export function spreadLabels(anchors, labelWidth, totalWidth) {
  const pushRight = (centers) => pushLabelsRight(centers, labelWidth, labelWidth / 2);
  const pushLeft = (centers) => pushLabelsLeft(centers, labelWidth, totalWidth - labelWidth / 2);
  const rightBiasedCenters = pushLeft(pushRight(anchors));
  const leftBiasedCenters = pushRight(pushLeft(anchors));
  // The mean of both layouts centres a cluster of labels on its anchors.
  return rightBiasedCenters.map((center, index) => (center + leftBiasedCenters[index]) / 2);
}
