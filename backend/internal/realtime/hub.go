package realtime

import (
	"log/slog"
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Queue sizes in messages. An admin receives the position of every worker, a worker only occasional changes.
const (
	adminQueueSize  = 1024
	workerQueueSize = 64
)

// Hub holds this replica's subscriptions.
type Hub struct {
	connConfig *pgx.ConnConfig
	logger     *slog.Logger
	// started is closed after the first LISTEN, and stopped when Run returns.
	started, stopped chan struct{}
	startOnce        sync.Once

	mutex sync.RWMutex
	// subscriptions is indexed by topic, so the cost of an event depends only on the number of its recipients.
	subscriptions map[topic]map[*subscription]struct{}
}

// subscription is the bounded queue between the Hub and one connection.
type subscription struct {
	topics   []topic
	messages chan []byte
	// eventsLost and revoked are signals with a buffer of one, so that the Hub never blocks on them.
	eventsLost chan struct{}
	revoked    chan struct{}
}

// NewHub returns a Hub that receives nothing until Run is called. It takes only its connection settings from pool.
func NewHub(pool *pgxpool.Pool, logger *slog.Logger) *Hub {
	return &Hub{
		connConfig:    pool.Config().ConnConfig,
		logger:        logger,
		started:       make(chan struct{}),
		stopped:       make(chan struct{}),
		subscriptions: map[topic]map[*subscription]struct{}{},
	}
}

func (h *Hub) addSubscription(subscriber Subscriber) *subscription {
	queueSize := workerQueueSize
	if subscriber.IsAdmin {
		queueSize = adminQueueSize
	}
	added := &subscription{
		topics:     subscriber.listTopics(),
		messages:   make(chan []byte, queueSize),
		eventsLost: make(chan struct{}, 1),
		revoked:    make(chan struct{}, 1),
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, key := range added.topics {
		if h.subscriptions[key] == nil {
			h.subscriptions[key] = map[*subscription]struct{}{}
		}
		h.subscriptions[key][added] = struct{}{}
	}
	return added
}

func (h *Hub) removeSubscription(removed *subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, key := range removed.topics {
		delete(h.subscriptions[key], removed)
		if len(h.subscriptions[key]) == 0 {
			delete(h.subscriptions, key)
		}
	}
}

// dispatchMessage queues message for the subscriptions of topics. An empty message revokes them.
func (h *Hub) dispatchMessage(topics []topic, message []byte) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, key := range topics {
		for recipient := range h.subscriptions[key] {
			if len(message) == 0 {
				sendSignal(recipient.revoked)
				continue
			}
			select {
			case recipient.messages <- message:
			default:
				sendSignal(recipient.eventsLost)
			}
		}
	}
}

func (h *Hub) reportLostEvents() {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for recipient := range h.subscriptions[everyoneTopic] {
		sendSignal(recipient.eventsLost)
	}
}

func sendSignal(signal chan<- struct{}) {
	select {
	case signal <- struct{}{}:
	default:
	}
}
