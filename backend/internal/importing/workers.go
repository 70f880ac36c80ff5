package importing

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/itinerary"
	"jornada/internal/postgres"
	"jornada/internal/textmatch"
)

type worker struct {
	MembershipID uuid.UUID
	DisplayName  string
	Email        string
}

// workerDirectory finds a company's active workers by the text of a cell.
type workerDirectory struct {
	idsByEmail    map[string][]uuid.UUID
	idsByName     map[string][]uuid.UUID
	idsByNameWord map[string][]uuid.UUID
	nameWordsByID map[uuid.UUID][]string
}

func loadWorkerDirectory(ctx context.Context, db postgres.Querier, companyID uuid.UUID) (*workerDirectory, error) {
	rows, _ := db.Query(ctx, `
		SELECT m.id, m.display_name, u.email
		FROM memberships m JOIN users u ON u.id = m.user_id
		WHERE m.company_id = $1 AND m.status = 'active' AND m.role = 'worker'`, companyID)
	workers, err := pgx.CollectRows(rows, pgx.RowToStructByPos[worker])
	if err != nil {
		return nil, fmt.Errorf("list workers: %w", err)
	}
	return newWorkerDirectory(workers), nil
}

func newWorkerDirectory(workers []worker) *workerDirectory {
	directory := &workerDirectory{
		idsByEmail:    map[string][]uuid.UUID{},
		idsByName:     map[string][]uuid.UUID{},
		idsByNameWord: map[string][]uuid.UUID{},
		nameWordsByID: map[uuid.UUID][]string{},
	}
	for _, current := range workers {
		id, words := current.MembershipID, splitName(current.DisplayName)
		name := strings.Join(words, " ")
		directory.idsByEmail[strings.ToLower(current.Email)] = []uuid.UUID{id}
		directory.idsByName[name] = append(directory.idsByName[name], id)
		directory.nameWordsByID[id] = words
		for _, word := range words {
			directory.idsByNameWord[word] = append(directory.idsByNameWord[word], id)
		}
	}
	return directory
}

// findWorkers returns the workers whose email or full name is text, or else those whose name has all its words.
func (d *workerDirectory) findWorkers(text string) []uuid.UUID {
	words := splitName(text)
	if len(words) == 0 {
		return nil
	}
	if ids, exists := d.idsByEmail[strings.ToLower(text)]; exists {
		return ids
	}
	if ids, exists := d.idsByName[strings.Join(words, " ")]; exists {
		return ids
	}
	return slices.DeleteFunc(slices.Clone(d.idsByNameWord[words[0]]), func(id uuid.UUID) bool {
		return slices.ContainsFunc(words[1:], func(word string) bool { return !slices.Contains(d.nameWordsByID[id], word) })
	})
}

// splitName returns the distinct words of a name in sorted order, so that "Silva, Mateo" equals "Mateo Silva".
func splitName(name string) []string {
	words := textmatch.SplitWords(name)
	slices.Sort(words)
	return slices.Compact(words)
}

// assignWorkers gives each row of a stop import its worker or an error.
func assignWorkers(rows []*draftRow, workers *workerDirectory) {
	stopCounts := map[uuid.UUID]int{}
	for _, row := range rows {
		if row.WorkerName == nil {
			row.addError(api.ImportErrorCodeWorkerMissing, api.ImportFieldWorker, "", "is required")
			continue
		}
		name := *row.WorkerName
		switch ids := workers.findWorkers(name); len(ids) {
		case 0:
			row.addError(api.ImportErrorCodeWorkerUnknown, api.ImportFieldWorker, name, "must name an active worker")
		case 1:
			row.MembershipID = &ids[0]
			if stopCounts[ids[0]]++; stopCounts[ids[0]] > itinerary.MaxStopCount {
				row.addError(api.ImportErrorCodeStopLimitExceeded, api.ImportFieldWorker, name,
					fmt.Sprintf("must have at most %d stops", itinerary.MaxStopCount))
			}
		default:
			row.addError(api.ImportErrorCodeWorkerAmbiguous, api.ImportFieldWorker, name, "must name exactly one worker")
		}
	}
}
