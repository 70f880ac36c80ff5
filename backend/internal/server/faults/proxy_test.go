package faults_test

import (
	"context"
	"net"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

// proxyAction is what a proxy does with one read from either side of a connection.
type proxyAction int

const (
	forwardData proxyAction = iota
	// closeConnection discards the data and closes both sides.
	closeConnection
	// closeSenderSide discards the data and leaves the receiver with a half-open connection.
	closeSenderSide
	// stallConnection discards the data and leaves both sides waiting.
	stallConnection
)

// proxy is a loopback TCP proxy in front of a dependency of the server under test.
type proxy struct {
	address *net.TCPAddr
	// faultCount is the number of reads that were not forwarded.
	faultCount atomic.Int64

	mutex       sync.Mutex
	filter      func(data []byte) proxyAction
	cancelFuncs []context.CancelFunc
}

func startProxy(t testing.TB, upstreamNetwork, upstreamAddress string) *proxy {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	p := &proxy{address: listener.Addr().(*net.TCPAddr)}
	p.setAction(forwardData)
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.serveConnection(t.Context(), client, upstreamNetwork, upstreamAddress)
		}
	}()
	return p
}

// setFilter sets the function that selects the action for each read. Its calls never overlap.
func (p *proxy) setFilter(filter func(data []byte) proxyAction) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.filter = filter
}

func (p *proxy) setAction(action proxyAction) {
	p.setFilter(func([]byte) proxyAction { return action })
}

func (p *proxy) waitForFaults(t testing.TB, faultCount int) {
	require.Eventually(t, func() bool { return int(p.faultCount.Load()) >= faultCount }, waitTimeout, pollInterval)
}

// closeConnections closes the open connections, stalled ones included.
func (p *proxy) closeConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, cancel := range p.cancelFuncs {
		cancel()
	}
}

func (p *proxy) serveConnection(ctx context.Context, client net.Conn, upstreamNetwork, upstreamAddress string) {
	defer client.Close()
	upstream, err := net.Dial(upstreamNetwork, upstreamAddress)
	if err != nil {
		return
	}
	defer upstream.Close()

	ctx, cancel := context.WithCancel(ctx)
	p.mutex.Lock()
	p.cancelFuncs = append(p.cancelFuncs, cancel)
	p.mutex.Unlock()
	go p.copyData(upstream, client, cancel)
	go p.copyData(client, upstream, cancel)
	<-ctx.Done()
}

func (p *proxy) copyData(destination, source net.Conn, closeBothSides func()) {
	buffer := make([]byte, 64<<10)
	for {
		byteCount, err := source.Read(buffer)
		if err != nil {
			closeBothSides()
			return
		}
		switch p.selectAction(buffer[:byteCount]) {
		case forwardData:
			// After a failed write, the read in the other direction fails too.
			_, _ = destination.Write(buffer[:byteCount])
		case closeConnection:
			closeBothSides()
			return
		case closeSenderSide:
			source.Close()
			return
		case stallConnection:
			return
		}
	}
}

func (p *proxy) selectAction(data []byte) proxyAction {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	action := p.filter(data)
	if action != forwardData {
		p.faultCount.Add(1)
	}
	return action
}
