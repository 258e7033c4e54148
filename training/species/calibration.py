"""Fits the two parameters that turn similarities into confidences."""

import numpy as np
from scipy.optimize import minimize
from scipy.special import log_softmax

# The app accepts a species without asking from this confidence up.
CONFIDENCE_THRESHOLD = 0.6
MINIMUM_PRECISION = 0.96
MINIMUM_UNKNOWN_REJECTION_RATE = 0.75


def get_log_confidences(similarities, logit_scale, unknown_similarity):
    """Returns one column per prototype, and a last one for all other species."""
    unknown_column = np.full((len(similarities), 1), unknown_similarity)
    return log_softmax(logit_scale * np.hstack([similarities, unknown_column]), axis=1)


def meets_targets(log_confidences, class_indexes):
    known_columns = log_confidences[:, :-1]
    is_known = class_indexes < known_columns.shape[1]
    is_accepted = known_columns.max(axis=1) >= np.log(CONFIDENCE_THRESHOLD)
    is_correct = known_columns.argmax(axis=1) == class_indexes
    precision = is_correct[is_accepted & is_known].mean()
    rejection_rate = 1 - is_accepted[~is_known].mean()
    return precision >= MINIMUM_PRECISION and rejection_rate >= MINIMUM_UNKNOWN_REJECTION_RATE


def fit_calibration(similarities, class_indexes):
    """Maximizes the likelihood, then raises the unknown similarity until both targets hold.

    A class index equal to the prototype count marks a species that has no prototype.
    """

    def compute_loss(parameters):
        log_confidences = get_log_confidences(similarities, *parameters)
        return -log_confidences[np.arange(len(class_indexes)), class_indexes].mean()

    logit_scale, fitted_similarity = minimize(compute_loss, [16, 0.4], method="Nelder-Mead").x
    for similarity in np.arange(fitted_similarity, 1, 0.005):
        if meets_targets(get_log_confidences(similarities, logit_scale, similarity), class_indexes):
            return {"logitScale": round(logit_scale, 2), "unknownSimilarity": round(similarity, 3)}
    raise ValueError(f"No unknown similarity gives a precision of {MINIMUM_PRECISION}")
